import type { WatchOtherTabs } from './contract';

export const watchOtherTabs: WatchOtherTabs = (onChange) => {
  window.addEventListener('storage', ({ key }) => onChange(key));
};
