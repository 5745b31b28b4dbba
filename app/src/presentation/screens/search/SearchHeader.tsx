import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { BareTextInput } from '../../components/form/BareTextInput';
import { useFieldStyles } from '../../components/form/fieldStyles';
import { Row } from '../../components/layout/Stack';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';

interface SearchHeaderProps {
  inputRef: RefObject<TextInputInstance | null>;
  autoFocus: boolean;
  text: string;
  isEditing: boolean;
  hasFilters: boolean;
  onStartEditing: () => void;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onOpenFilters: () => void;
  onBack?: () => void;
}

export function SearchHeader({
  inputRef,
  autoFocus,
  text,
  isEditing,
  hasFilters,
  onStartEditing,
  onChangeText,
  onSubmit,
  onOpenFilters,
  onBack,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const fieldStyles = useFieldStyles();

  function clearText(): void {
    inputRef.current?.focus();
    onChangeText('');
  }

  return (
    <Row style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common:actions.back')} onPress={onBack} />
      )}
      <View
        style={[
          fieldStyles.box,
          fieldStyles.searchBox,
          styles.box,
          isEditing && fieldStyles.focused,
        ]}
      >
        {!onBack && <Icon icon={Search} color="label" />}
        <BareTextInput
          ref={inputRef}
          autoFocus={autoFocus}
          role="searchbox"
          label={t('placeholder')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={onChangeText}
          onFocus={onStartEditing}
          onSubmitEditing={onSubmit}
          returnKeyType="search"
          autoCapitalize="none"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton variant="muted" icon={X} label={t('clearKeywords')} onPress={clearText} />
        )}
      </View>
      <IconButton
        variant={hasFilters ? 'filled' : 'tinted'}
        icon={SlidersHorizontal}
        label={t('filters.title')}
        onPress={onOpenFilters}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  headerWithBack: { paddingLeft: spacing.xs },
  box: { flex: 1, marginRight: spacing.sm, paddingRight: 0 },
  input: { fontSize: typography.body.fontSize },
});
