import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import { findFacet, type FacetName } from '../services/readFacets';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that opens the quotes of an author, category or source. */
export function useOpenFacet(): (facetName: FacetName) => void {
  const context = useServices();
  const navigation = useRootNavigation();
  return facetName => {
    findFacet(context, facetName).then(
      facet => facet && navigation.navigate('FacetQuotes', { facet }),
      showErrorToast,
    );
  };
}
