import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectExpiredSessionEmail } from '../../store/session/selectors';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 110;

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const expiredEmail = useAppSelector(selectExpiredSessionEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [requestId, setRequestId] = useState<string | null>(null);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
    >
      <StatusBar barStyle="light-content" />
      <HeroCard style={[styles.hero, { minHeight: height * 0.46, paddingTop: insets.top + SPACING.xl }]}>
        <Logo />
        <Text role="heading" variant="hero" color="onHero" style={styles.name}>
          Clearwell
        </Text>
        <Text variant="lead" maxFontSizeMultiplier={1.3} color="onHeroMuted">
          Test the water, dose it right,{'\n'}and be ready for the inspector.
        </Text>
      </HeroCard>
      <View style={[styles.form, { paddingBottom: insets.bottom + SPACING.xl }]}>
        {requestId === null ? (
          <EmailStep
            initialEmail={email}
            onCodeSent={(sentEmail, newRequestId) => {
              setEmail(sentEmail);
              setRequestId(newRequestId);
            }}
          />
        ) : (
          <CodeStep
            email={email}
            requestId={requestId}
            onCodeResent={setRequestId}
            onChangeEmail={() => setRequestId(null)}
          />
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: 0,
    paddingHorizontal: 28,
    paddingBottom: SPACING.xl,
  },
  name: { marginTop: SPACING.lg },
  form: { gap: SPACING.md, padding: SPACING.xl },
});
