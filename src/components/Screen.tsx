import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOCUSED_INPUT_MARGIN } from '../hooks/useScrollToFocusedInput';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the header while the content scrolls. */
  pinnedContent?: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a virtualized list. The content then has no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { pinnedContent, footer, isScrollable = true, scrollRef, children, ...headerProps } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      {pinnedContent ? <View style={styles.pinned}>{pinnedContent}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: footer ? 0 : bottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <ScreenFooter
            bottomInset={bottomInset}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  pinned: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
