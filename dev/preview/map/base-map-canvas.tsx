import { useTheme } from '@liftgate/mobile/src/hooks/use-theme';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useRef, useState } from 'react';

import type { BaseMapData } from './base-map-data';
import { drawBaseMap } from './draw-base-map';
import { ViewportContext } from './viewport';

/** A static file, so that it stays out of the bundle and does not slow the launch. */
async function fetchBaseMapData(): Promise<BaseMapData> {
  return (await fetch('/base-map.json')).json();
}

export function BaseMapCanvas() {
  const { data } = useQuery({
    queryKey: ['previewBaseMap'],
    queryFn: fetchBaseMapData,
    staleTime: Infinity,
  });
  const viewport = use(ViewportContext);
  const { mapColors } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry && entry.contentRect.width > 0) setSize(entry.contentRect);
    });
    if (canvasRef.current) observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (canvasRef.current && data && size.width > 0) {
      drawBaseMap(canvasRef.current, data, viewport, size, mapColors);
    }
  }, [data, viewport, size, mapColors]);

  return (
    <canvas
      ref={canvasRef}
      data-testid={data && 'base-map'}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
