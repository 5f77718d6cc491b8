import type { WidgetMode } from '../../types/widget';

export interface WidgetTables {
  /** One row. `WidgetState` describes its columns, other than `shuffle_cursor`. */
  widget_state: {
    mode: WidgetMode;
    pinned_quote_id: string | null;
    current_quote_id: string | null;
    last_rotated_on: string | null;
    /** The `shuffle_key` at which the rotation queue starts. */
    shuffle_cursor: number;
    plan_input_hash: string | null;
    plan_json: string;
    recent_json: string;
    history_json: string;
  };
}
