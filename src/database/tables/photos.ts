export interface PhotoTables {
  photo_cache: {
    id: string;
    url: string;
    photographer: string;
    photographer_link: string;
    fetched_at: number;
  };
}
