import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Layer {
  id: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** All that covers the screens on a phone, from the bottom up. */
export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** A new layer goes on top, and an open one keeps its place. */
export function showLayer(layer: Layer): void {
  useLayerStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((old) => (old.id === layer.id ? layer : old))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useLayerStore.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

export const closeTopLayer = () => useLayerStore.getState().layers.at(-1)?.onClose();
