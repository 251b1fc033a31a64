import { serialSchema } from '@boresight/shared/equipment';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button, ButtonRow } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { Sheet } from '../../components/base/Sheet';
import { isLikelyPartNumber } from '../../domain/jobs/serials';
import { usePermission } from '../../hooks/usePermission';
import { playSuccessHaptic } from '../../services/system/haptics.service';
import { createStyleHook, RADIUS } from '../../theme';
import { PermissionBanner } from './PermissionBanner';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'code93', 'datamatrix', 'qr'],
};
const MAX_SHOWN_CODE_LENGTH = 40;

interface SerialScanSheetProps {
  onConfirm: (serial: string) => void;
  onClose: () => void;
}

/** A label carries several barcodes, so the user confirms which one is the serial. */
export function SerialScanSheet({ onConfirm, onClose }: SerialScanSheetProps): ReactElement {
  const styles = useStyles();
  const permission = usePermission('camera', { shouldRequestOnMount: true });
  const [serials, setSerials] = useState<ReadonlySet<string>>(new Set());
  const [rejectedCode, setRejectedCode] = useState<string | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isScanning = permission.state === 'granted' && !hasCameraFailed;

  function collectCode(code: string): void {
    const serial = serialSchema.safeParse(code).data;
    if (serial === undefined) {
      setRejectedCode(code.slice(0, MAX_SHOWN_CODE_LENGTH));
    } else if (!serials.has(serial)) {
      playSuccessHaptic();
      setSerials((knownSerials) => new Set(knownSerials).add(serial));
    }
  }

  return (
    <Sheet
      title="Scan barcode"
      onClose={onClose}
      footer={
        <ButtonRow>
          {isScanning && (
            <Button
              label={isTorchOn ? 'Light off' : 'Light on'}
              icon="zap"
              variant="secondary"
              isFlexible
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          <Button label="Type it instead" variant="secondary" isFlexible onPress={onClose} />
        </ButtonRow>
      }
    >
      <PermissionBanner
        name="camera"
        message="Scanning needs the camera. Type the serial number instead."
      />
      {hasCameraFailed && permission.state === 'granted' && (
        <Banner tone="fault" message="The camera did not start. Type the serial number instead." />
      )}
      {isScanning && (
        <View style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={BARCODE_SETTINGS}
            onBarcodeScanned={({ data }) => collectCode(data)}
            onMountError={() => setHasCameraFailed(true)}
          />
          <View style={styles.target} />
        </View>
      )}
      {isScanning && serials.size === 0 && (
        <AppText color={rejectedCode === null ? 'textSecondary' : 'caution'} isCentered>
          {rejectedCode === null
            ? 'Aim at the barcode beside “S/N” or “Serial”.'
            : `“${rejectedCode}” is not a serial number. Try another barcode on the label.`}
        </AppText>
      )}
      {/* The sheet grows upwards, so a new code goes on top and moves no button under a thumb. */}
      {[...serials].reverse().map((serial) => (
        <Column key={serial} gap="x1">
          <AppText
            variant="caption"
            color={isLikelyPartNumber(serial) ? 'caution' : 'textSecondary'}
          >
            {isLikelyPartNumber(serial)
              ? 'A code that starts with 1P is usually the product number.'
              : 'Check that this is the serial printed on the label.'}
          </AppText>
          <Button
            label={`Use ${serial}`}
            variant={isLikelyPartNumber(serial) ? 'secondary' : 'primary'}
            onPress={() => onConfirm(serial)}
          />
        </Column>
      ))}
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  viewfinder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
  target: {
    width: '84%',
    height: '46%',
    borderWidth: 3,
    borderRadius: RADIUS.group,
    borderColor: palette.hiVis,
  },
}));
