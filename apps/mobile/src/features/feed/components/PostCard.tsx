import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row, StatusBadge, Text, Touchable } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { OfferedListing } from "../../campaigns/components/OfferedListing";
import { MediaGrid } from "../../media/components/MediaGrid";
import type { Post } from "../queries";
import { useAgeLabel } from "../useAgeLabel";
import { PostActions } from "./PostActions";
import { PostMenu } from "./PostMenu";
import { PublisherLink } from "./PublisherLink";

const PREVIEW_LENGTH = 280;
const PREVIEW_LINE_COUNT = 6;

function TextPreview({ text, onPress }: { text: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const preview = [...text]
    .slice(0, PREVIEW_LENGTH)
    .join("")
    .split("\n")
    .slice(0, PREVIEW_LINE_COUNT)
    .join("\n");
  return (
    <Touchable onPress={onPress}>
      {preview === text ? (
        <Text style={styles.text}>{text}</Text>
      ) : (
        <Text style={styles.text}>
          {`${preview.trimEnd()}… `}
          <Text color="primary" style={styles.readMore}>
            {t("feed.post.readMore")}
          </Text>
        </Text>
      )}
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  /** In a list, the text is shortened and calls this. Without it the whole text shows. */
  onOpen?(): void;
  onComment(): void;
  onRemoved?(): void;
}

export function PostCard({ post, onOpen, onComment, onRemoved }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, publisher, text, media, canManage, isPromoted, promotedListingId } = post;
  const caption = [useAgeLabel(post), publisher.headline].filter(Boolean).join(" · ");
  return (
    <Column role="article" gap="md" style={styles.card}>
      <Row style={styles.header}>
        <PublisherLink publisher={publisher} caption={caption} />
        {isPromoted && <StatusBadge label={t("campaigns.offers.promoted")} tone="violet" />}
        {/* A recycled row must not keep its menu open for another post. */}
        <PostMenu
          key={id}
          kind="post"
          postId={id}
          publisher={publisher}
          canManage={canManage}
          isPromoted={isPromoted}
          onRemoved={onRemoved}
        />
      </Row>
      {text !== "" &&
        (onOpen ? (
          <TextPreview text={text} onPress={onOpen} />
        ) : (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        ))}
      {media.length > 0 && <MediaGrid items={media} />}
      {promotedListingId && <OfferedListing listingId={promotedListingId} />}
      <PostActions post={post} onComment={onComment} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  header: { marginRight: -spacing.sm },
  text: { lineHeight: 22, fontVariant: [] },
  readMore: { fontWeight: "600" }
});
