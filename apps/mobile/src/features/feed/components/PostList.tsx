import type { ReactElement } from "react";
import {
  Column,
  PagedList,
  QueryContent,
  Row,
  SkeletonBlock,
  SkeletonFrame
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import type { PagedQuery } from "../../../services/usePagedQuery";
import { reloadSocialQueries } from "../../social/socialCache";
import type { Post } from "../queries";
import { PostCard } from "./PostCard";

export function PostSkeleton(): ReactElement {
  return (
    <SkeletonFrame>
      <Row gap="md">
        <SkeletonBlock width={44} height={44} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="25%" height={12} />
        </Column>
      </Row>
      <SkeletonBlock width="85%" height={14} />
      <SkeletonBlock height={220} />
    </SkeletonFrame>
  );
}

interface ListWithHeaderProps<Item> {
  query: PagedQuery<Item>;
  header: ReactElement;
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
}

/** Keeps the header on screen while the list loads or fails. A pull reloads the header's data too. */
export function ListWithHeader<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  ...listProps
}: ListWithHeaderProps<Item>): ReactElement {
  const { queryClient } = useAccount();
  const refetch: typeof query.refetch = () => reloadSocialQueries(queryClient).then(() => query);
  return (
    <PagedList
      query={{ ...query, refetch }}
      items={query.data ?? []}
      emptyState={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      {...listProps}
    />
  );
}

export function PostList(
  props: Pick<ListWithHeaderProps<Post>, "query" | "header" | "emptyState">
): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListWithHeader
      {...props}
      skeleton={<PostSkeleton />}
      renderItem={post => {
        const openPost = (): void => navigation.push("Post", { postId: post.id });
        return <PostCard post={post} onOpen={openPost} onComment={openPost} />;
      }}
    />
  );
}
