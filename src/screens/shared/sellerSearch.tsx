import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/TextField';
import { EmptyState } from '../../components/ui/EmptyState';

/** Up to this many sellers are shown at once; more need a search. */
export const MAX_SELLERS_WITHOUT_SEARCH = 6;

interface SellerSearchFieldProps {
  sellerCount: number;
  query: string;
  onChange(query: string): void;
}

/** Appears above a long list of sellers. */
export function SellerSearchField({ sellerCount, query, onChange }: SellerSearchFieldProps) {
  const { t } = useTranslation();
  return sellerCount > MAX_SELLERS_WITHOUT_SEARCH || query !== '' ? (
    <SearchField label={t('sellers.search')} value={query} onChangeText={onChange} />
  ) : null;
}

export function NoMatchingSellers() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('sellers.noMatchTitle')}
      message={t('sellers.noMatchMessage')}
    />
  );
}
