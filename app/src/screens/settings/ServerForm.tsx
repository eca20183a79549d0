import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, TextField } from '../../components';
import { useServerAddress } from '../../hooks/useServerAddress';

export function ServerForm(): ReactElement {
  const { t } = useTranslation();
  const { address, defaultAddress, setAddress } = useServerAddress();
  const [typed, setTyped] = useState<string>();
  const [outcome, setOutcome] = useState<'saved' | 'invalid'>();

  async function save(text: string): Promise<void> {
    const saved = await setAddress(text);
    setOutcome(saved ? 'saved' : 'invalid');
    if (saved) setTyped(undefined);
  }
  const saveTyped = (): void => void (typed !== undefined && save(typed));

  return (
    <Card>
      <TextField
        label={t('settings.server.label')}
        hint={t('settings.server.hint')}
        error={outcome === 'invalid' ? t('settings.server.invalid') : undefined}
        value={typed ?? address ?? ''}
        onChangeText={(text) => {
          setTyped(text);
          setOutcome(undefined);
        }}
        onSubmitEditing={saveTyped}
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {outcome === 'saved' && address && (
        <Notice tint="success" message={t('settings.server.saved', { address })} />
      )}
      {typed !== undefined && <Button label={t('settings.server.save')} onPress={saveTyped} />}
      {defaultAddress !== null && address !== defaultAddress && (
        <Button
          variant="plain"
          label={t('settings.server.reset')}
          onPress={() => void save(defaultAddress)}
        />
      )}
    </Card>
  );
}
