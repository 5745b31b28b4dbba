import type { LocalizedText } from '@gareichi/core/i18n/language';
import { Box, Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearchParam } from '../../hooks/useSearchParam';
import { Form } from '../form/Form';

/** Sets the search parameter `q`. It waits for Enter, so text that an IME is composing is not sent. */
export function KeywordFilter({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const [keywords, setKeywords] = useSearchParam('q');
  const inputRef = useRef<HTMLInputElement>(null);

  return (
    <Box role="search" flex="1 1 280px" maw={520}>
      <Form onSubmit={() => setKeywords(inputRef.current?.value ?? '')}>
        <Group gap="xs" align="flex-end" wrap="nowrap">
          <TextInput
            key={keywords}
            ref={inputRef}
            type="search"
            label={label}
            defaultValue={keywords}
            leftSection={<Search size={16} aria-hidden />}
            flex={1}
          />
          <Button type="submit" variant="light" h={44}>
            {t('actions.search')}
          </Button>
        </Group>
      </Form>
    </Box>
  );
}

interface OptionFilterProps<Option extends string> {
  /** The search parameter that this filter sets. */
  name: string;
  label: string;
  options: readonly Option[];
  optionLabels: Record<NoInfer<Option>, LocalizedText>;
}

export function OptionFilter<Option extends string>({
  name,
  label,
  options,
  optionLabels,
}: OptionFilterProps<Option>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [value, setValue] = useSearchParam(name);

  return (
    <NativeSelect
      label={label}
      miw={160}
      data={[
        { value: '', label: t('table.all') },
        ...options.map(option => ({ value: option, label: optionLabels[option][language] })),
      ]}
      value={value}
      onChange={event => setValue(event.currentTarget.value)}
    />
  );
}
