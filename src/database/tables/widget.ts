import type { WidgetMode } from '../../types/widget';

export interface WidgetTables {
  widget_state: {
    mode: WidgetMode;
    pinned_quote_id: string | null;
    current_quote_id: string | null;
    last_rotated_on: string | null;
  };
}
