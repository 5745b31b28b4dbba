import type { Sale } from '@gareichi/core/api/proceedsRoutes';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { joinLabels } from '../../components/common/joinLabels';
import { Photo } from '../../components/common/Photo';
import { SpringPressable } from '../../components/common/SpringPressable';
import { StatusPill } from '../../components/common/StatusPill';
import { Column, Row } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ColorName, Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';

export const LEDGER_THUMBNAIL_SIZE = 44;

interface LedgerRowProps {
  thumbnail: ReactElement;
  title: string;
  amount: string;
  amountColor?: ColorName;
  details: string[];
  date?: string;
  status?: { label: string; tone: Tone };
}

/** The layout that the history and the pending sales share. */
export function LedgerRow({
  thumbnail,
  title,
  amount,
  amountColor,
  details,
  date,
  status,
}: LedgerRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {thumbnail}
      <Column grow gap="xs">
        <Row gap="sm" align="flex-start">
          <Column grow>
            <AppText numberOfLines={2}>{title}</AppText>
            {date !== undefined && (
              <AppText variant="caption" color="muted">
                {date}
              </AppText>
            )}
          </Column>
          <Column align="flex-end">
            <AppText bold color={amountColor}>
              {amount}
            </AppText>
            {status && <StatusPill {...status} />}
          </Column>
        </Row>
        <AppText variant="caption" color="muted">
          {details.join('\n')}
        </AppText>
      </Column>
    </Row>
  );
}

/** A `LedgerRow` that shows the item's photo and opens its transaction room. */
export function SaleRow({
  sale,
  ...rowProps
}: Omit<LedgerRowProps, 'thumbnail'> & { sale: Sale }): ReactElement {
  const navigation = useAppNavigation();
  const { title, date, amount, status, details } = rowProps;
  return (
    <SpringPressable
      label={joinLabels(title, date, amount, status?.label, ...details)}
      onPress={() => navigation.navigate('TransactionRoom', { orderId: sale.id })}
    >
      <LedgerRow
        {...rowProps}
        thumbnail={
          <Photo
            uri={sale.coverPhoto?.thumbnailUrl}
            thumbhash={sale.coverPhoto?.thumbhash}
            label={null}
            size={LEDGER_THUMBNAIL_SIZE}
          />
        }
      />
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
