import {useCallback, useEffect, useState} from 'react';
import type {Product} from '../../services/billing';
import {useServices} from '../../services/ServicesContext';

interface ProductList {
  status: 'loading' | 'unavailable' | 'ready';
  products: Product[];
  loadProducts(): void;
}

/** A subscriber can only switch plans, which never includes a trial. */
export function useProducts(isSubscribed: boolean): ProductList {
  const {billing} = useServices();
  const [result, setResult] = useState<Product[] | 'loading' | 'unavailable'>(
    'loading',
  );

  const loadProducts = useCallback(() => {
    setResult('loading');
    billing.getProducts().then(setResult);
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);

  if (typeof result === 'string') {
    return {status: result, products: [], loadProducts};
  }
  const products = isSubscribed
    ? result.map(product => ({...product, trial: undefined}))
    : result;
  return {status: 'ready', products, loadProducts};
}
