import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import {
  loadEditorSession,
  type EditorSession,
} from '../../services/editor/editorSession';
import type { EditorParams } from '../../types/navigation';

/** Loads once for each route: a later change to the library must not reset the form. */
export function useEditorSession(
  routeKey: string,
  params: EditorParams = {},
): UseQueryResult<EditorSession | null> {
  const context = useServices();
  return useQuery({
    queryKey: ['editorSession', routeKey],
    queryFn: () => loadEditorSession(context, routeKey, params),
    gcTime: 0,
  });
}
