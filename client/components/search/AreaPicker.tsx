import { t } from "i18next";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { ChooseOne } from "@/components/basics/Chips";
import { Footer, Toolbar } from "@/components/basics/Screen";
import { MapFrame } from "@/components/map/MapFrame";
import type { Area } from "@/lib/map/area";
import { openingBox, type Pin } from "@/lib/map/places";
import { areaOfBox, boxAround, boxOfArea, turnsTowards } from "@/lib/map/projection";

import { AreaRectangle, DrawingSurface, type Corners } from "./AreaRectangle";
import { WorkoutPins } from "./WorkoutPins";

interface AreaPickerProps {
  pins: Pin[];
  area: Area | null;
  onPick: (area: Area) => void;
}

const TOOLS = ["draw", "move"] as const;

/** On the same turn of the globe as the pins. */
function cornersOf(area: Area, pins: Pin[]): Corners {
  const { left, top, right, bottom } = boxOfArea(area);
  const around = boxAround(pins);
  const turns = turnsTowards((around.left + around.right) / 2, (left + right) / 2);
  return [
    { x: left + turns, y: top },
    { x: right + turns, y: bottom },
  ];
}

export function AreaPicker({ pins, area, onPick }: AreaPickerProps): ReactElement {
  const [corners, setCorners] = useState(area && cornersOf(area, pins));
  const [home] = useState(() => openingBox(corners ?? pins));
  const [tool, setTool] = useState<(typeof TOOLS)[number]>(area ? "move" : "draw");

  return (
    <>
      <Toolbar>
        <ChooseOne
          label={t("area.tool")}
          options={TOOLS}
          labelOf={(option) => t(`area.tools.${option}`)}
          value={tool}
          onChange={setTool}
        />
      </Toolbar>
      <MapFrame home={home} label={t("area.mapSummary")} testID="map-area">
        {(viewport) => (
          <>
            <WorkoutPins pins={pins} viewport={viewport} />
            {tool === "draw" && (
              <DrawingSurface
                viewport={viewport}
                onChange={setCorners}
                onDone={() => setTool("move")}
              />
            )}
            {corners && (
              <AreaRectangle corners={corners} viewport={viewport} onChange={setCorners} />
            )}
          </>
        )}
      </MapFrame>
      <Footer>
        <AppText variant="note" tone="inkSoft" centred>
          {t(`area.hints.${tool === "move" && corners ? "resize" : tool}`)}
        </AppText>
        <Button
          kind="main"
          label={t("area.use")}
          disabled={!corners}
          onPress={() => corners && onPick(areaOfBox(boxAround(corners)))}
        />
      </Footer>
    </>
  );
}
