import { zodResolver } from '@hookform/resolvers/zod';
import { credentials } from '@tfr/contract';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconButton,
  Notice,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../../components';
import { useServerAddress } from '../../../hooks/useServerAddress';
import { useSession } from '../../../hooks/useSession';
import { radius, spacing, useTheme } from '../../../theme';
import { errorMessage } from '../../../utils/errorMessage';

function Welcome({ expired }: { expired: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.welcome}>
      <View style={[styles.emblem, { backgroundColor: colors.accentText }]}>
        <Icon name="stopwatch-outline" size={32} tone="onAccent" />
      </View>
      <Text role="heading" aria-level={2} variant="headline" style={styles.centred}>
        {t(expired ? 'connection.signIn.expiredHeading' : 'connection.signIn.heading')}
      </Text>
      <Text tone="secondary" style={styles.centred}>
        {t(expired ? 'connection.signIn.expiredLead' : 'connection.signIn.lead')}
      </Text>
    </View>
  );
}

/** A whole page. It only signs in: whoever shows it watches the session to move on. */
export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { lastTimer, signIn } = useSession();
  const { address } = useServerAddress();
  const [passwordShown, setPasswordShown] = useState(false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: lastTimer?.email ?? '', password: '' },
  });
  const { ref: emailRef, ...email } = useController({ control, name: 'email' }).field;
  const { ref: passwordRef, ...password } = useController({ control, name: 'password' }).field;
  const { errors, isSubmitting } = formState;

  const send = handleSubmit((typed) =>
    signIn(typed).catch((error: unknown) => setError('root', { message: errorMessage(error) })),
  );
  const submit = (): void => void (isSubmitting || send());

  return (
    <Screen title={t('connection.signIn.title')}>
      <ScrollBody contentContainerStyle={styles.page}>
        <Welcome expired={lastTimer !== null} />
        <Card>
          <TextField
            ref={emailRef}
            label={t('connection.signIn.email')}
            value={email.value}
            onChangeText={email.onChange}
            error={errors.email?.message}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <TextField
            ref={passwordRef}
            label={t('connection.signIn.password')}
            value={password.value}
            onChangeText={password.onChange}
            error={errors.password?.message}
            secureTextEntry={!passwordShown}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
                label={t(passwordShown ? 'connection.signIn.hidePassword' : 'connection.signIn.showPassword')}
                tone="secondary"
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
          {!!errors.root?.message && <Notice tint="error" message={errors.root.message} />}
          <Button label={t('connection.signIn.submit')} busy={isSubmitting} onPress={submit} />
        </Card>
        <Text variant="caption" tone="secondary" style={styles.centred}>
          {t('connection.signIn.help', { server: (address ?? '').replace(/^.*\/\//, '') })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 440, gap: spacing.lg },
  welcome: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  emblem: { padding: spacing.md, marginBottom: spacing.xs, borderRadius: radius.lg },
  centred: { textAlign: 'center' },
});
