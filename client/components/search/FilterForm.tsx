import { t } from "i18next";
import type { ReactElement } from "react";

import { Button, IconButton } from "@/components/basics/Button";
import { Card } from "@/components/basics/Card";
import { ChooseAny } from "@/components/basics/Chips";
import { FaultText, Field } from "@/components/basics/Field";
import { Row } from "@/components/basics/Stack";
import { TextField } from "@/components/basics/TextField";
import { useServices } from "@/context/contexts";
import type { FilterEditor } from "@/hooks/useFilterEditor";
import { useUnits } from "@/hooks/useFormat";
import type { Area } from "@/lib/map/area";
import { boxOfArea, sidesInMetres } from "@/lib/map/projection";
import { METRES_PER } from "@/lib/numbers/units";
import { WORKOUT_TYPES } from "@/lib/recording/recording";
import { boundText } from "@/lib/search/filter";

interface FilterFormProps extends FilterEditor {
  onDrawArea: (area: Area | null) => void;
}

export function FilterForm({
  draft,
  faults,
  change,
  apply,
  onDrawArea,
}: FilterFormProps): ReactElement {
  const { DateField } = useServices();
  const units = useUnits();
  const { area } = draft;
  const sides =
    area &&
    sidesInMetres(boxOfArea(area)).map((side) => Number((side / METRES_PER[units]).toPrecision(2)));

  return (
    <Card>
      <Row gap="md" align="top">
        {(["minDistance", "maxDistance"] as const).map((bound) => (
          <TextField
            key={bound}
            fill
            label={t(`search.${bound}`)}
            placeholder={t("search.any")}
            unit={units}
            inputMode="decimal"
            value={boundText(draft[bound], units)}
            fault={faults[bound]}
            onChangeText={(text) => change({ [bound]: text })}
            onSubmitEditing={apply}
            testID={bound === "minDistance" ? "input-min-distance" : "input-max-distance"}
          />
        ))}
      </Row>
      <Row gap="md" align="top">
        {(["fromDate", "toDate"] as const).map((bound) => (
          <Field key={bound} fill label={t(`search.${bound}`)}>
            <DateField
              label={t(`search.${bound}`)}
              day={draft[bound]}
              onChange={(day) => change({ [bound]: day })}
            />
          </Field>
        ))}
      </Row>
      <FaultText fault={faults.dates} />
      <ChooseAny
        titled
        label={t("common.workoutType")}
        options={WORKOUT_TYPES}
        labelOf={(type) => t(`types.${type}`)}
        value={draft.types}
        onChange={(types) => change({ types })}
      />
      <Row>
        <Button
          fill
          icon="crop"
          label={
            sides ? t("search.area", { sides: sides.join(" × "), units }) : t("search.drawArea")
          }
          onPress={() => onDrawArea(area)}
        />
        {area && (
          <IconButton
            icon="x"
            label={t("search.removeArea")}
            onPress={() => change({ area: null })}
          />
        )}
      </Row>
    </Card>
  );
}
