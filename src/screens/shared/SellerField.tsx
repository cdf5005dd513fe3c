import type { ComponentProps } from 'react';
import { SelectField } from '../../components/forms/SelectField';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { Icon } from '../../components/ui/Icon';
import { SellerDot } from '../../components/ui/SellerDot';
import { useAppSelector } from '../../state/hooks';
import { selectSellersById } from '../../state/selectors/openEvent';
import { SellerPickerSheet } from './SellerPickerSheet';

interface SellerFieldProps extends Omit<ComponentProps<typeof SellerPickerSheet>, 'onClose'> {
  label: string;
  isLabelHidden?: boolean;
}

/** A field that opens the seller picker. */
export function SellerField({ label, isLabelHidden, ...pickerProps }: SellerFieldProps) {
  const showOverlay = useShowOverlay();
  const seller = useAppSelector(selectSellersById).get(pickerProps.selectedSellerId ?? '');
  return (
    <SelectField
      label={label}
      isLabelHidden={isLabelHidden}
      value={seller?.name ?? pickerProps.noSeller?.label ?? ''}
      leading={
        seller ? <SellerDot seller={seller} size={26} /> : <Icon name="account-switch-outline" />
      }
      onPress={() => showOverlay(close => <SellerPickerSheet {...pickerProps} onClose={close} />)}
    />
  );
}
