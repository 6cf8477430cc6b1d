import { useTheme } from '@liftgate/mobile/src/hooks/use-theme';
import { use, useEffect, useRef, useState } from 'react';

import { drawBaseMap } from './draw-base-map';
import { ViewportContext } from './viewport';

/** A default export, for `lazy`: the map data is in this module's chunk. */
export default function BaseMapCanvas() {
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
    if (canvasRef.current && size.width > 0) {
      drawBaseMap(canvasRef.current, viewport, size, mapColors);
    }
  }, [viewport, size, mapColors]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="base-map"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
