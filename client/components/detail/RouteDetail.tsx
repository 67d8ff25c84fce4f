import { t } from "i18next";
import { memo, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/basics/Button";
import { Card, Rule } from "@/components/basics/Card";
import { ChooseOne } from "@/components/basics/Chips";
import { Toolbar } from "@/components/basics/Screen";
import { Row, Stack } from "@/components/basics/Stack";
import { SPACE } from "@/constants/theme";
import { themedStyles } from "@/hooks/themedStyles";
import { useCursor } from "@/hooks/useCursor";
import { useFormat } from "@/hooks/useFormat";
import type { OpenedWorkout } from "@/hooks/useOpenedWorkout";
import { useRouteDrawing } from "@/hooks/useRouteDrawing";
import type { OpenedRoute } from "@/lib/analysis/opened";
import { COLOURINGS, type Colouring } from "@/lib/map/shading";

import { PacePanel } from "./PacePanel";
import { routePointWords } from "./pointWords";
import { RouteLegend } from "./RouteLegend";
import { RouteMap } from "./RouteMap";
import { SummaryFigures } from "./SummaryFigures";
import { ZoneChart } from "./ZoneChart";

const ColouringChoice = memo(function ColouringChoice(props: {
  value: Colouring;
  onChange: (colouring: Colouring) => void;
}): ReactElement {
  return (
    <Toolbar>
      <ChooseOne
        label={t("detail.colourBy")}
        options={COLOURINGS}
        labelOf={(option) => t(`detail.colourings.${option}`)}
        {...props}
      />
    </Toolbar>
  );
});

/** The map over a panel of figures and charts, which share one cursor. */
export function RouteDetail({
  workout,
  zones,
  route,
}: OpenedWorkout & { route: OpenedRoute }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [colouring, setColouring] = useState<Colouring>(workout.measuredMs > 0 ? "zone" : "pace");
  const [panelOpen, setPanelOpen] = useState(true);
  const drawing = useRouteDrawing(route, colouring, zones);
  const { trace } = route;
  const [at, onMove] = useCursor(trace.bpm, zones);
  const cursor = { index: at?.index, point: at && routePointWords(trace, at, format), onMove };

  return (
    <>
      <ColouringChoice value={colouring} onChange={setColouring} />
      <View style={styles.body}>
        <RouteMap drawing={drawing} distanceM={trace.distanceM} {...cursor} />
        <Card style={[styles.panel, panelOpen && styles.open, { paddingBottom }]}>
          <Row gap="xs" style={styles.legend}>
            <Stack fill>
              <RouteLegend colouring={colouring} ramp={drawing.ramp} colours={drawing.colours} />
            </Stack>
            <IconButton
              icon={panelOpen ? "chevron-down" : "chevron-up"}
              label={t(panelOpen ? "detail.fullMap" : "detail.showFigures")}
              onPress={() => setPanelOpen(!panelOpen)}
            />
          </Row>
          {panelOpen && (
            <ScrollView contentContainerStyle={styles.figures}>
              <SummaryFigures workout={workout} />
              <Rule />
              <PacePanel workout={workout} trace={trace} {...cursor} />
              <Rule />
              <ZoneChart workout={workout} zones={zones} />
            </ScrollView>
          )}
        </Card>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { flex: 1, backgroundColor: palette.map },
  panel: {
    gap: 0,
    padding: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  open: { flex: 1.1 },
  legend: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  figures: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
}));
