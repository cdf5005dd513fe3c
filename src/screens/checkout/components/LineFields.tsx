import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuantityStepper } from '../../../components/forms/QuantityStepper';
import { TextField } from '../../../components/forms/TextField';
import { showToast } from '../../../components/overlays/toast';
import { validateDescription, validateQuantity } from '../../../domain/lines';
import { useIssueMessage } from '../../../i18n/hooks';
import { spacing } from '../../../theme/metrics';
import type { LineInput } from '../hooks/useLineInput';

export function LineFields({ input }: { input: LineInput }) {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();

  function changeQuantity(quantity: number) {
    // 0 is the emptied field, which is refused only when the line is saved.
    const message = quantity === 0 ? undefined : getIssueMessage(validateQuantity(quantity));
    if (message) {
      showToast({ tone: 'error', message });
    } else {
      input.setQuantity(quantity);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <TextField
          label={t('customItem.description')}
          isLabelHidden
          placeholder={t('customItem.description')}
          value={input.description}
          onChangeText={input.setDescription}
          error={getIssueMessage(validateDescription(input.description))}
        />
      </View>
      <View style={styles.quantity}>
        <QuantityStepper isEditable quantity={input.quantity} onChange={changeQuantity} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  description: { flex: 1 },
  quantity: { paddingTop: spacing.xs },
});
