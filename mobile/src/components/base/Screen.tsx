import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, MAX_CONTENT_WIDTH, SPACE, TARGET_SIZE, useIsNarrow } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface ScreenChrome {
  onBack?: () => void;
  statusStrip?: ReactNode;
  dock?: ReactNode;
}

/** The navigator provides the parts that depend on a screen's position in the stack. */
export const ScreenChromeContext = createContext<ScreenChrome>({});

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Fixed between the header and the content. */
  toolbar?: ReactNode;
  /** Fixed within thumb reach, and above the keyboard. Holds the main action. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a FlashList. */
  isScrollable?: boolean;
  /** Keeps a form or a short text at a readable width on a tablet. */
  isSingleColumn?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerActions,
  toolbar,
  footer,
  isScrollable = true,
  isSingleColumn,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { onBack, statusStrip, dock } = useContext(ScreenChromeContext);
  const isNarrow = useIsNarrow();
  const contentColumn = [styles.column, isSingleColumn && styles.singleColumn];
  // With large text the fixed header would leave little room, so the subtitle scrolls away.
  const isSubtitleInContent = isNarrow && isScrollable;
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color="textSecondary">
      {subtitle}
    </AppText>
  );
  return (
    <View style={[styles.page, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.flexible, { paddingTop: top }]}>
        {title !== undefined && (
          <View style={[styles.column, styles.header]}>
            {onBack && <IconButton label="Back" icon="arrow-left" onPress={onBack} />}
            <View style={[styles.title, !onBack && styles.rootTitle]}>
              <AppText role="heading" variant={isNarrow ? 'strong' : 'title'}>
                {title}
              </AppText>
              {!isSubtitleInContent && subtitleText}
            </View>
            {headerActions}
          </View>
        )}
        {statusStrip}
        {toolbar ? <View style={[styles.column, styles.toolbar]}>{toolbar}</View> : null}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentColumn, styles.content]}
          >
            {isSubtitleInContent && subtitleText}
            {children}
          </ScrollView>
        ) : (
          <View style={[contentColumn, styles.flexible]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerBorder}>
            <View style={[styles.column, styles.singleColumn, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {dock}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  flexible: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.twoColumns,
    alignSelf: 'center',
    paddingHorizontal: SPACE.x4,
  },
  singleColumn: { maxWidth: MAX_CONTENT_WIDTH.oneColumn },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_SIZE.primary + SPACE.x1,
    paddingHorizontal: SPACE.x1,
    paddingVertical: SPACE.x1,
  },
  title: { flex: 1, paddingRight: SPACE.x1 },
  rootTitle: { paddingLeft: SPACE.x3 },
  toolbar: { gap: SPACE.x2, paddingTop: SPACE.x1, paddingBottom: SPACE.x2 },
  content: { flexGrow: 1, gap: SPACE.x4, paddingTop: SPACE.x2, paddingBottom: SPACE.x6 },
  footerBorder: { borderTopWidth: 1, borderColor: palette.divider },
  footer: { gap: SPACE.x2, paddingVertical: SPACE.x3 },
}));
