import type { ReactElement } from 'react';
import { Icon } from '../../components/base/Icon';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { UNKNOWN_VALUE } from '../../domain/format/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { copyText } from '../../store/system/clipboard';
import type { ValueGroup } from '../../types/widget.types';

export function CopyableValues({ title, values }: ValueGroup): ReactElement {
  const [copyValue] = useAsyncAction(copyText, 'Could not copy');
  return (
    <ListGroup title={title}>
      {values.map(({ label, value }) =>
        value === null || value === UNKNOWN_VALUE ? (
          <ListRow key={label} label={label} value={UNKNOWN_VALUE} />
        ) : (
          <ListRow
            key={label}
            label={label}
            value={value}
            accessory={<Icon name="copy" color="outline" size={16} />}
            onPress={() => copyValue(label, value)}
          />
        ),
      )}
    </ListGroup>
  );
}
