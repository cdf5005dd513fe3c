import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/forms/SelectField';
import { SearchField } from '../../../components/forms/TextField';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { Sheet } from '../../../components/overlays/Sheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PickerList } from '../../../components/ui/PickerList';
import { Row } from '../../../components/ui/Row';
import { CURRENCY_CODES } from '../../../domain/currency';
import { searchByName } from '../../../domain/nameSearch';
import { useFormatters } from '../../../i18n/hooks';

/** Listed after the current currency and before the alphabetical rest. */
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'MXN'];

interface CurrencyProps {
  currency: string;
  onChange(currency: string): void;
}

export function CurrencyField({ isLocked, ...props }: CurrencyProps & { isLocked: boolean }) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatters();
  const showOverlay = useShowOverlay();
  return (
    <SelectField
      label={t('eventForm.currency')}
      value={`${props.currency} · ${getCurrencyName(props.currency)}`}
      isLocked={isLocked}
      hint={isLocked ? t('validation.currencyLocked') : undefined}
      onPress={() => showOverlay(close => <CurrencySheet {...props} onClose={close} />)}
    />
  );
}

function CurrencySheet({ currency, onChange, onClose }: CurrencyProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatters();
  const [query, setQuery] = useState('');
  const codes = [...new Set([currency, ...COMMON_CURRENCIES, ...CURRENCY_CODES])];
  return (
    <Sheet title={t('eventForm.currency')} onClose={onClose} hasList>
      <SearchField label={t('eventForm.searchCurrencies')} value={query} onChangeText={setQuery} />
      <PickerList
        items={searchByName(codes, query, code => `${code} ${getCurrencyName(code)}`)}
        query={query}
        getKey={code => code}
        renderItem={code => (
          <Row
            title={code}
            subtitle={getCurrencyName(code)}
            isChecked={code === currency}
            onPress={() => {
              onChange(code);
              onClose();
            }}
          />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={t('eventForm.noCurrencyTitle')}
            message={t('eventForm.noCurrencyMessage')}
          />
        }
      />
    </Sheet>
  );
}
