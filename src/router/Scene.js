import { SafeArea } from './SafeArea';

/** What every page is wrapped in. */
export function Scene({ children }) {
  return <SafeArea>{children}</SafeArea>;
}
