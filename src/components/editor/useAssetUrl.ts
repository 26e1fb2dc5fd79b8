import {useEffect, useState} from 'react';
import {useAppContext} from '../../stores/context/useStore';

/** Returns the address of a page in the engine directory, or null until it is installed. */
export function useAssetUrl(name: string): string | null {
  const {engineClient, reportError} = useAppContext();
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    engineClient.getAssetUrl(name).then(setUrl, reportError);
  }, [engineClient, reportError, name]);
  return url;
}
