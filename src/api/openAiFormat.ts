import { z } from 'zod';
import { requestJson, type ServiceConnection } from './request';

const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string() })),
});

export function createBearerHeaders({
  key,
}: ServiceConnection): Record<string, string> {
  return { Authorization: `Bearer ${key}` };
}

/** Returns the distinct model identifiers of an AI or speech server, sorted. */
export async function listModels(
  connection: ServiceConnection,
  signal?: AbortSignal,
): Promise<string[]> {
  const { data } = await requestJson(
    connection,
    {
      url: `${connection.address}/models`,
      headers: createBearerHeaders(connection),
      signal,
    },
    modelListSchema,
  );
  return [...new Set(data.map(model => model.id))].sort();
}
