import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmailField,
  HeroScreen,
  Icon,
  Notice,
  PasswordField,
  Row,
  Stack,
  SubmitButton,
  Text,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ROUTES } from '@/navigation/routes';
import { useSession } from '@/services/session';
import { createStyles, radius, spacing } from '@/theme';
import { emailSchema, yup } from '@/utils/schemas';

import { useSignInMutation } from '../api/authQueries';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { SignInErrorNotice } from '../components/SignInErrorNotice';

const schema = yup.object({ email: emailSchema, password: yup.string().required() });

function BrandHero() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Stack gap="sm" align="center" style={styles.brand}>
      <View style={styles.logo}>
        <Icon icon={Activity} size={44} color="onHero" />
      </View>
      <Text variant="display" color="onHero">
        {t('common:appName')}
      </Text>
      <Text variant="small" color="onHero" isCentered>
        {t('tagline')}
      </Text>
    </Stack>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const hasSessionExpired = useSession((session) => session.hasExpired);
  const signIn = useSignInMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  return (
    <HeroScreen hero={<BrandHero />}>
      <Card gap="lg" style={styles.card}>
        <Text role="heading" variant="title">
          {t('signIn.title')}
        </Text>
        {hasSessionExpired && !signIn.error && <Notice message={t('errors:unauthenticated')} />}
        <EmailField form={form} autoComplete="username" nextField="password" />
        <Stack gap="sm">
          <PasswordField form={form} returnKeyType="go" onSubmitEditing={form.submit} />
          {signIn.error && <SignInErrorNotice error={signIn.error} />}
          <Row justify="flex-end">
            <Button
              variant="link"
              size="small"
              label={t('signIn.forgotPassword')}
              onPress={() =>
                navigation.navigate(ROUTES.FORGOT_PASSWORD, { email: form.getValues('email') })
              }
            />
          </Row>
          <SubmitButton form={form} size="large" label={t('signIn.action')} />
        </Stack>
      </Card>
      <Row gap="xs" justify="center" wrap>
        <Text variant="small" color="secondary">
          {t('signIn.newUser')}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('signUp.title')}
          onPress={() => navigation.navigate(ROUTES.SIGN_UP)}
        />
      </Row>
      <View style={styles.languageSwitch}>
        <LanguageSwitch />
      </View>
    </HeroScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  brand: { paddingVertical: spacing.xl },
  logo: { padding: 18, borderRadius: radius.pill, backgroundColor: colors.heroControl },
  card: { padding: spacing.lg + spacing.xs },
  languageSwitch: { alignSelf: 'center', minWidth: 220 },
}));
