import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { MAX_SELLER_NAME_LENGTH } from '../../domain/limits';
import { parseSellerList, type SkippedName } from '../../domain/sellerList';
import { useIssueMessage } from '../../i18n/hooks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectEvent, selectSellers } from '../../state/selectors/openEvent';
import { createSellersFromList } from '../../state/thunks/sellers';
import type { ScreenProps } from '../routes';
import { useSaveAndLeave } from '../shared/useSaveAndLeave';

interface PreviewEntry {
  key: string;
  name: string;
  reason?: SkippedName['reason'];
}

export function AddSellersScreen({ navigation }: ScreenProps<'AddSellers'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getIssueMessage = useIssueMessage();
  const event = useAppSelector(selectEvent);
  const currentSellers = useAppSelector(selectSellers);
  // A snapshot, so the saved names are not listed as duplicates while the screen leaves.
  const [sellers] = useState(currentSellers);
  const [text, setText] = useState('');
  const { names, skipped, issue } = useMemo(() => parseSellerList(text, sellers), [text, sellers]);
  const addedNames = issue ? [] : names;

  const [saveSellers, isSaving] = useSaveAndLeave(text.trim() !== '', async leave => {
    const count = await dispatch(createSellersFromList(text));
    showToast({ tone: 'success', message: t('addSellers.added', { count }) });
    leave(navigation.goBack);
  });

  const renderEntry = ({ name, reason }: PreviewEntry) => (
    <Row
      title={name}
      subtitle={reason && t(`addSellers.reasons.${reason}`, { limit: MAX_SELLER_NAME_LENGTH })}
      leading={
        reason ? (
          <Icon name="minus-circle-outline" color="warning" />
        ) : (
          <Icon name="plus-circle-outline" color="primaryText" />
        )
      }
    />
  );

  return (
    <Screen
      hasTextInput
      header={<Header title={t('addSellers.title')} subtitle={event.name} />}
      footer={
        <Button
          flex={1}
          label={
            addedNames.length > 0
              ? t('addSellers.confirm', { count: names.length })
              : t('sellers.add')
          }
          isDisabled={addedNames.length === 0}
          isBusy={isSaving}
          onPress={saveSellers}
        />
      }
    >
      <CardList<PreviewEntry>
        sections={[
          {
            title: t('addSellers.skipped'),
            detail: String(skipped.length),
            items: skipped.map((entry, index) => ({ key: `skipped-${index}`, ...entry })),
          },
          {
            title: t('addSellers.toAdd'),
            detail: String(names.length),
            items: addedNames.map((name, index) => ({ key: `added-${index}`, name })),
          },
        ]}
        getKey={entry => entry.key}
        renderItem={renderEntry}
        header={
          <Card>
            <TextField
              label={t('addSellers.label')}
              placeholder={t('addSellers.placeholder')}
              hint={t('addSellers.hint')}
              error={getIssueMessage(issue)}
              value={text}
              onChangeText={setText}
              multiline
              autoFocus
              autoCapitalize="words"
              autoCorrect={false}
            />
          </Card>
        }
      />
    </Screen>
  );
}
