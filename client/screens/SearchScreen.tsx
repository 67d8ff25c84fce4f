import { t } from "i18next";
import type { ReactElement } from "react";

import { AppText } from "@/components/basics/AppText";
import { Heading } from "@/components/basics/Card";
import { Loaded, Spinner } from "@/components/basics/Loaded";
import { Placeholder } from "@/components/basics/Placeholder";
import { Screen } from "@/components/basics/Screen";
import { FilterForm } from "@/components/search/FilterForm";
import { WorkoutList } from "@/components/workouts/WorkoutList";
import { useFilterEditor } from "@/hooks/useFilterEditor";
import { useSearchResults } from "@/hooks/useSearch";
import type { TabProps } from "@/navigation/routes";

export function SearchScreen({ navigation, route }: TabProps<"Search">): ReactElement {
  const editor = useFilterEditor(route.params?.area);
  const { matches, loadMore } = useSearchResults();

  return (
    <Screen title={t("search.title")}>
      <WorkoutList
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
    </Screen>
  );
}
