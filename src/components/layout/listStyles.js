import { GUTTER, TAB_BAR_OVERLAP } from '../../config/theme';

/** The contentContainerStyle of a screen's list. Its end clears the tab bar and the home bar. */
export const LIST_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: GUTTER,
  paddingTop: 12,
  paddingBottom: TAB_BAR_OVERLAP + GUTTER,
};

/** The same for a ScrollView of cards. */
export const CARD_STACK_STYLE = { ...LIST_CONTENT_STYLE, gap: 10 };
