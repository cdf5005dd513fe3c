import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/TextField';
import { Keypad } from '../../components/money/Keypad';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { Sheet } from '../../components/overlays/Sheet';
import { Divider } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/Icon';
import { PickerList } from '../../components/ui/PickerList';
import { Row } from '../../components/ui/Row';
import { SellerDot } from '../../components/ui/SellerDot';
import { SecondaryText } from '../../components/ui/Text';
import type { KeypadKey } from '../../domain/amountEntry';
import { findSellerByName, hasMostlyNumericNames } from '../../domain/sellers';
import { searchByName } from '../../domain/nameSearch';
import { cleanText } from '../../domain/text';
import { useAppSelector } from '../../state/hooks';
import { selectSellers } from '../../state/selectors/openEvent';
import { SellerFormSheet } from './SellerFormSheet';
import { MAX_SELLERS_WITHOUT_SEARCH } from './sellerSearch';

interface SellerPickerSheetProps {
  selectedSellerId: string | null;
  /** Offers a first row that chooses no seller. */
  noSeller?: { label: string; onSelect(): void };
  /** Also lists hidden sellers, for correcting an earlier sale. */
  hasHiddenSellers?: boolean;
  onSelect(sellerId: string): void;
  onClose(): void;
}

function applyKeyToQuery(query: string, key: KeypadKey): string {
  if (key === 'clear') {
    return '';
  }
  return key === 'backspace' ? query.slice(0, -1) : query + key;
}

export function SellerPickerSheet({
  selectedSellerId,
  noSeller,
  hasHiddenSellers = false,
  onSelect,
  onClose,
}: SellerPickerSheetProps) {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const allSellers = useAppSelector(selectSellers);
  const sellers = allSellers.filter(seller => hasHiddenSellers || !seller.hidden);
  const isLongList = sellers.length > MAX_SELLERS_WITHOUT_SEARCH;
  const [query, setQuery] = useState('');
  const [usesKeypad, setUsesKeypad] = useState(() => isLongList && hasMostlyNumericNames(sellers));
  const matches = searchByName(sellers, query, seller => seller.name);
  const namedSeller = findSellerByName(allSellers, query);
  const newName = namedSeller ? '' : cleanText(query);

  function selectSeller(sellerId: string) {
    onClose();
    onSelect(sellerId);
  }

  const openSellerForm = () =>
    showOverlay(close => (
      <SellerFormSheet initialName={newName} onCreated={selectSeller} onClose={close} />
    ));

  // Without this row, the number on a hidden seller's price tag would lead to a similar number.
  const hiddenSellerRow = namedSeller && !sellers.includes(namedSeller) && (
    <>
      <Row
        title={namedSeller.name}
        subtitle={t('sellerPicker.hidden')}
        leading={<IconCircle name="eye-off-outline" isError />}
        onPress={() =>
          showOverlay(close => <SellerFormSheet seller={namedSeller} onClose={close} />)
        }
      />
      <Divider />
    </>
  );

  const noSellerRow = noSeller && query === '' && (
    <>
      <Row
        title={noSeller.label}
        leading={<IconCircle name="account-switch-outline" />}
        isChecked={selectedSellerId === null}
        onPress={() => {
          onClose();
          noSeller.onSelect();
        }}
      />
      <Divider />
    </>
  );

  return (
    <Sheet
      title={t('sellerPicker.title')}
      onClose={onClose}
      hasList
      keys={
        usesKeypad && (
          <Keypad
            onKeyPress={key => setQuery(applyKeyToQuery(query, key))}
            cornerKey={{ label: t('sellerPicker.letters'), onPress: () => setUsesKeypad(false) }}
          />
        )
      }
    >
      <SearchField
        label={t('sellers.search')}
        placeholder={t(usesKeypad ? 'sellerPicker.number' : 'sellers.search')}
        value={query}
        onChangeText={setQuery}
        autoFocus={isLongList && !usesKeypad}
        readOnly={usesKeypad}
      />
      {query !== '' && !usesKeypad && (
        <SecondaryText>
          {t('sellerPicker.matchCount', { matchCount: matches.length, count: sellers.length })}
        </SecondaryText>
      )}
      <PickerList
        items={matches}
        query={query}
        getKey={seller => seller.id}
        renderItem={seller => (
          <Row
            title={seller.name}
            subtitle={seller.hidden ? t('sellerPicker.hidden') : undefined}
            leading={<SellerDot seller={seller} />}
            isChecked={seller.id === selectedSellerId}
            onPress={() => selectSeller(seller.id)}
          />
        )}
        header={hiddenSellerRow || noSellerRow || undefined}
        footer={
          <>
            {matches.length > 0 && <Divider />}
            <Row
              title={
                newName ? t('sellerPicker.addNamed', { name: newName }) : t('sellerPicker.add')
              }
              leading={<IconCircle name="plus" />}
              hasChevron={false}
              onPress={openSellerForm}
            />
          </>
        }
      />
    </Sheet>
  );
}
