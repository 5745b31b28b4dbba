import { useSearchParams } from 'react-router';

/** A table filter, kept in the URL so that it survives going back and can be linked to. */
export function useSearchParam(name: string): [value: string, setValue: (value: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value === '') {
      nextParams.delete(name);
    } else {
      nextParams.set(name, value);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [searchParams.get(name) ?? '', setValue];
}

/** Returns the search parameter `name` if it is one of `options`. */
export function useOptionParam<Option extends string>(
  name: string,
  options: readonly Option[],
): Option | undefined {
  const [value] = useSearchParam(name);
  return options.find(option => option === value);
}
