import type { StorePath } from '../../platform/storage';

export interface RemoteTables {
  explanation: {
    id: string;
    quote_id: string;
    text: string;
    model: string;
    text_hash: string;
    created_at: number;
  };
  audio_clip: {
    id: string;
    quote_id: string;
    voice_id: string;
    file_path: StorePath;
    text_hash: string;
    created_at: number;
  };
}
