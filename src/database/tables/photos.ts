export interface PhotoTables {
  photo_cache: {
    id: string;
    url: string;
    photographer: string;
    photographer_link: string;
    server_address: string;
    fetched_at: number;
    /** Highest for the most recently used photo, and null for an unused one. */
    use_order: number | null;
  };
}
