import { format, parseISO } from 'date-fns';
import { type ReactElement, useSyncExternalStore } from 'react';
import type { PreviewControls } from '../controls';
import { Icon } from './Icon';
import { PanelSection } from './PanelSection';
import './widget.css';
import { getWidgetContent, type WidgetContent } from './widgetContent';

const PROMPTS = {
  empty: { label: 'Add your first quote', icon: 'plus' },
  unavailable: { label: 'Open Epigraph', icon: 'format-quote-open' },
} as const;

/** The most characters that a widget shows in its larger text. */
const SHORT_TEXT_LENGTH = { small: 56, medium: 100 };

interface WidgetProps {
  size: 'small' | 'medium';
  content: WidgetContent;
  onPress(): void;
}

function Widget({ size, content, onPress }: WidgetProps): ReactElement {
  if (content.kind !== 'quote') {
    const { label, icon } = PROMPTS[content.kind];
    return (
      <button className={`widget ${size} prompt`} onClick={onPress}>
        <Icon name={icon} />
        {label}
      </button>
    );
  }
  const { text, author, gradient } = content.entry;
  const isShort = text.length <= SHORT_TEXT_LENGTH[size];
  return (
    <button
      className={`widget ${size}`}
      style={{ background: `linear-gradient(to bottom right, ${gradient})` }}
      onClick={onPress}
    >
      <span className={isShort ? 'text short' : 'text'} dir="auto">
        {text}
      </span>
      <span className="author">{author}</span>
    </button>
  );
}

interface WidgetSectionProps {
  controls: PreviewControls;
}

export function WidgetSection({ controls }: WidgetSectionProps): ReactElement {
  const { appLifecycle, clock, widgetStore } = controls.dependencies;
  const snapshotJson = useSyncExternalStore(
    widgetStore.subscribe,
    widgetStore.readSnapshot,
  );
  const localDate = useSyncExternalStore(
    appLifecycle.subscribe,
    clock.getLocalDate,
  );
  const content = getWidgetContent(snapshotJson, localDate);
  const sendLink = (): void => controls.sendLink(content.link);

  return (
    <PanelSection
      title={`Widget · ${format(parseISO(localDate), 'EEEE, MMMM d')}`}
      actions={[
        {
          label: 'Next day',
          icon: 'calendar-arrow-right',
          run: () => controls.advanceDays(1),
        },
        {
          label: 'Next week',
          icon: 'calendar-week',
          run: () => controls.advanceDays(7),
        },
      ]}
    >
      <div className="home-screen">
        <Widget size="small" content={content} onPress={sendLink} />
        <Widget size="medium" content={content} onPress={sendLink} />
      </div>
    </PanelSection>
  );
}
