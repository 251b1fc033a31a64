import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { getEphemerisWarnings } from '../../domain/ephemeris/ephemerisWarnings';
import { formatDate } from '../../domain/format/dates';
import { formatByteSize, formatCount } from '../../domain/format/units';
import type { EphemerisFile } from '../../types/ephemeris.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon, IconTile } from '../base/Icon';
import { LabelledValue } from '../base/LabelledValue';
import { Column, Grid, Row } from '../base/Layout';

export function describeEphemerisFile({ summary, sizeBytes }: EphemerisFile): string {
  const origin =
    summary.format === 'ltef' ? `Issued ${formatDate(summary.issuedAt)}` : 'Unknown format';
  return `${origin} · ${formatByteSize(sizeBytes)}`;
}

export function listEphemerisNotes({ summary }: EphemerisFile, nowMs: number): string[] {
  return summary.format === 'ltef'
    ? getEphemerisWarnings(summary, nowMs)
    : ['Boresight cannot read this format. The terminal will check the file.'];
}

function formatAgeInDays(ageMs: number): string {
  return ageMs < millisecondsInDay
    ? '<1 day'
    : formatCount(Math.floor(ageMs / millisecondsInDay), 'day');
}

interface EphemerisFileCardProps {
  file: EphemerisFile;
  nowMs: number;
  children?: ReactNode;
}

export function EphemerisFileCard({ file, nowMs, children }: EphemerisFileCardProps): ReactElement {
  const { summary } = file;
  const notes = listEphemerisNotes(file, nowMs);
  const tone = notes.length > 0 ? 'caution' : 'good';
  return (
    <Card edgeTone={tone}>
      <Row>
        <IconTile name="file-text" tone={tone} size={44} />
        <Column gap="x1" isFlexible>
          <AppText variant="heading">{file.fileName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeEphemerisFile(file)}
          </AppText>
        </Column>
      </Row>
      {summary.format === 'ltef' && (
        <Grid columnCount={2}>
          <LabelledValue label="Satellites" value={String(summary.satelliteCount)} />
          <LabelledValue label="Age" value={formatAgeInDays(nowMs - summary.issuedAt)} />
        </Grid>
      )}
      {notes.map((note) => (
        <Row key={note} gap="x2">
          <Icon name="alert-triangle" color="caution" size={16} />
          <AppText variant="caption" color="caution">
            {note}
          </AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
}
