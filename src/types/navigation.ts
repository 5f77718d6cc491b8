import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Facet, QuoteQuery } from './library';
import type { QuoteInput } from './quote';
import type { ServiceKind } from './remote';

export type TabParamList = {
  Library: undefined;
  Today: undefined;
  Browse: undefined;
  Settings: undefined;
};

export interface EditorParams {
  /** The quote to edit. Without it the Editor adds a quote. */
  quoteId?: string;
  /** Initial fields of a new quote. */
  initialInput?: QuoteInput;
  /** Text from another app. Its entry leaves the incoming queue on Save or Discard. */
  incomingShare?: { id: string; text: string };
}

export interface FrameParams {
  /** The quote to start on. */
  quoteId?: string;
  /** The quotes to show. Without it the frame shows the whole library. */
  query?: QuoteQuery;
  trigger: 'rotation' | 'menu';
}

export interface ImportParams {
  /** A file from another app. Without it the screen starts by asking for a file. */
  incomingShareId?: string;
  /** Set by the screen while it holds no file, so that an incoming share can replace it. */
  isIdle?: boolean;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Detail: { quoteId: string };
  Editor: EditorParams | undefined;
  FacetQuotes: { facet: Facet };
  ImageBuilder: { quoteId: string };
  Frame: FrameParams;
  Import: ImportParams | undefined;
  Export: undefined;
  WidgetSettings: undefined;
  ServiceSettings: { service: ServiceKind };
  Privacy: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;
