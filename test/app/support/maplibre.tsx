import { createElement, useImperativeHandle } from 'react';

export const nativeMap = { getViewState: jest.fn() };
export const nativeCamera = { easeTo: jest.fn() };
export const nativeSource = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };

function createNativeView(name: string, handle?: object) {
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    const testID = ['maplibre', name, props.id].filter(Boolean).join('.');
    return createElement(name, { testID, ...props });
  };
}

/** Each view keeps its props under a test ID such as `maplibre.Camera` or `maplibre.Layer.pins`. */
export const maplibreMock = {
  Map: createNativeView('Map', nativeMap),
  Camera: createNativeView('Camera', nativeCamera),
  GeoJSONSource: createNativeView('Source', nativeSource),
  Images: createNativeView('Images'),
  Layer: createNativeView('Layer'),
};
