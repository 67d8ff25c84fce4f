import type { FlashListRef } from "@shopify/flash-list";
import { t } from "i18next";
import { useRef, type ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Button } from "@/components/basics/Button";
import { Heading } from "@/components/basics/Card";
import { Loaded, Spinner } from "@/components/basics/Loaded";
import { Placeholder } from "@/components/basics/Placeholder";
import { Screen } from "@/components/basics/Screen";
import { Row } from "@/components/basics/Stack";
import { TabFooter } from "@/components/basics/TabFooter";
import { FilterForm } from "@/components/search/FilterForm";
import { revealFirstRow, WorkoutList } from "@/components/workouts/WorkoutList";
import { useFilterEditor } from "@/hooks/useFilterEditor";
import { useSearchResults } from "@/hooks/useSearch";
import type { Workout } from "@/lib/analysis/workout";
import type { TabProps } from "@/navigation/routes";

export function SearchScreen({ navigation, route }: TabProps<"Search">): ReactElement {
  const list = useRef<FlashListRef<Workout>>(null);
  const editor = useFilterEditor(route.params?.area, () => revealFirstRow(list.current));
  const { matches, loadMore } = useSearchResults();

  return (
    <Screen title={t("search.title")}>
      <WorkoutList
        ref={list}
        data={matches.data?.workouts}
        onEndReached={loadMore}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            <FilterForm {...editor} onDrawArea={(area) => navigation.navigate("Area", { area })} />
            <Heading title={t("search.results")}>
              {matches.isPlaceholderData ? (
                <Spinner />
              ) : (
                matches.data && (
                  <AppText variant="note" tone="inkSoft" aria-live="polite" testID="search-count">
                    {t("search.count", { count: matches.data.count })}
                  </AppText>
                )
              )}
            </Heading>
          </>
        }
        ListEmptyComponent={
          <Loaded query={matches}>
            {() => <Placeholder icon="search" text={t("search.none")} />}
          </Loaded>
        }
        testID="list-results"
      />
      <TabFooter>
        <Row>
          <Button fill label={t("search.clear")} onPress={editor.clear} />
          <Button
            fill
            kind="main"
            label={t("search.apply")}
            onPress={editor.apply}
            testID="button-apply-search"
          />
        </Row>
      </TabFooter>
    </Screen>
  );
}
