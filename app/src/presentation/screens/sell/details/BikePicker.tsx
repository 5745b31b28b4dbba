import type { BikeModel } from '@gareichi/core/dictionary/dictionary';
import { findBikeModels } from '@gareichi/core/dictionary/findBikeModels';
import { UNIVERSAL_FITMENT } from '@gareichi/core/listings/listingOptions';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { MenuRow } from '../../../components/common/MenuRow';
import { BareTextInput } from '../../../components/form/BareTextInput';
import { useFieldStyles } from '../../../components/form/fieldStyles';
import { OptionRow } from '../../../components/form/OptionRow';
import { Column } from '../../../components/layout/Stack';
import { useDictionaryIndex } from '../../../hooks/useDictionaryIndex';
import { useFitmentLabels } from '../../../hooks/useFitmentLabels';
import { spacing } from '../../../theme/metrics';

/** An empty string means that the maker or the model is not specified. */
export interface Bike {
  bikeMaker: string;
  bikeModel: string;
}

interface BikePickerProps {
  selectedBike: Bike;
  onSelect: (bike: Bike) => void;
}

/** The body of a `list` sheet: search every model, browse by maker, or type either freely. */
export function BikePicker({ selectedBike, onSelect }: BikePickerProps): ReactElement {
  const { t } = useTranslation(['sell', 'listing']);
  const fieldStyles = useFieldStyles();
  const index = useDictionaryIndex();
  const { formatMaker } = useFitmentLabels();
  const [maker, setMaker] = useState('');
  const [searchText, setSearchText] = useState('');
  const text = searchText.trim();
  const showsMakers = maker === '' && text === '';
  const models = showsMakers
    ? []
    : findBikeModels(index, text).filter(model => maker === '' || model.maker === maker);

  function selectMaker(name: string): void {
    setMaker(name);
    setSearchText('');
  }

  function renderOption(bike: Bike, label: string, description?: string): ReactElement {
    const isSelected =
      bike.bikeMaker === selectedBike.bikeMaker && bike.bikeModel === selectedBike.bikeModel;
    return (
      <OptionRow
        label={label}
        description={description}
        isSelected={isSelected}
        onPress={() => onSelect(bike)}
      />
    );
  }

  function renderModel({ item: model }: { item: BikeModel }): ReactElement {
    const description = [formatMaker(model.maker), ...model.codes.map(({ code }) => code)].join(
      ' · ',
    );
    return renderOption({ bikeMaker: model.maker, bikeModel: model.name }, model.name, description);
  }

  const makerRows = (
    <>
      {renderOption({ bikeMaker: '', bikeModel: '' }, t('bikePicker.none'))}
      {renderOption(
        { bikeMaker: UNIVERSAL_FITMENT, bikeModel: '' },
        t('listing:universal'),
        t('bikePicker.universalHint'),
      )}
      <View style={styles.menuRows}>
        {index.dictionary.makers.map(({ name }) => (
          <MenuRow key={name} label={formatMaker(name)} onPress={() => selectMaker(name)} />
        ))}
      </View>
    </>
  );
  const anyModelRow = renderOption(
    { bikeMaker: maker, bikeModel: '' },
    t('bikePicker.anyModel', { maker: formatMaker(maker) }),
  );
  const browseRows = showsMakers ? makerRows : anyModelRow;
  const freeTextRows = (
    <View style={styles.menuRows}>
      <MenuRow
        icon={Pencil}
        label={t('bikePicker.useAsModel', { text })}
        onPress={() => onSelect({ bikeMaker: maker, bikeModel: text })}
      />
      {maker === '' && (
        <MenuRow
          icon={Pencil}
          label={t('bikePicker.useAsMaker', { text })}
          onPress={() => selectMaker(text)}
        />
      )}
    </View>
  );

  return (
    <>
      <Column gap="xs" style={styles.filters}>
        <View style={fieldStyles.box}>
          <Icon icon={Search} color="muted" />
          <BareTextInput
            label={t('bikePicker.search')}
            placeholder={t('bikePicker.search')}
            value={searchText}
            onChangeText={setSearchText}
            returnKeyType="search"
          />
        </View>
        {maker !== '' && (
          <Column align="flex-start">
            <Chip
              isSelected
              label={formatMaker(maker)}
              accessibilityLabel={t('bikePicker.clearMaker')}
              trailingIcon={X}
              onPress={() => selectMaker('')}
            />
          </Column>
        )}
      </Column>
      <BottomSheetFlatList
        key={maker}
        data={models}
        keyExtractor={(model: BikeModel) => `${model.maker} ${model.name}`}
        renderItem={renderModel}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={text === '' ? browseRows : undefined}
        ListFooterComponent={text === '' ? undefined : freeTextRows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xl },
  menuRows: { paddingHorizontal: spacing.md },
});
