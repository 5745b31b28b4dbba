import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/layout/Stack';
import { createStyles } from '../../theme/createStyles';
import { LEGAL_PAGES, useOperatorPages } from './useOperatorPages';

export function TermsNotice(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { openLegalPage } = useOperatorPages();

  return (
    <Column>
      <AppText variant="caption" color="muted">
        {t('legal.notice')}
      </AppText>
      <Row wrap style={styles.links}>
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            label={t(`legal.${page}`)}
            variant="text"
            size="small"
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  links: { marginHorizontal: -spacing.gutter },
}));
