import type { MapCamera } from "@duru/client/src/adapters/map";
import { projectCoordinate, TILE_SIZE, unprojectPoint } from "@duru/client/src/utils/mercator";
import { type DOMAttributes, useEffect, useState } from "react";

/** Follows `target`, and lets the mouse pan and zoom in between. */
export function usePreviewCamera(target: MapCamera): [MapCamera, DOMAttributes<HTMLDivElement>] {
  const [camera, setCamera] = useState(target);
  const targetJson = JSON.stringify(target);
  useEffect(() => setCamera(JSON.parse(targetJson)), [targetJson]);

  const handlers: DOMAttributes<HTMLDivElement> = {
    onPointerMove({ buttons, movementX, movementY }) {
      if (buttons !== 1) return;
      setCamera(({ center, zoom }) => {
        const { x, y } = projectCoordinate(center);
        const worldSize = TILE_SIZE * 2 ** zoom;
        return {
          zoom,
          center: unprojectPoint({ x: x - movementX / worldSize, y: y - movementY / worldSize }),
        };
      });
    },
    onWheel({ deltaY }) {
      setCamera(({ center, zoom }) => ({ center, zoom: Math.max(2, zoom - deltaY / 300) }));
    },
  };
  return [camera, handlers];
}
