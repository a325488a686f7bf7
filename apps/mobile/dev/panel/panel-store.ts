import { create } from 'zustand';

export const usePanelStore = create(() => ({ isOpen: false }));

export function setPanelOpen(isOpen: boolean): void {
  usePanelStore.setState({ isOpen });
}
