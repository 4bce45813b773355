import type { ReportSubjectKind } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { getReadableComment, removeComment } from "../feed/comment_service";
import type { Viewer } from "../feed/feed_schemas";
import { getReadablePost } from "../feed/post_access";
import { removePost } from "../feed/post_service";
import { getVisibleListingRecord, removeListing } from "../marketplace/listing_service";
import { getVisibleRequest } from "../sourcing/request_access";
import { removeRequest } from "../sourcing/request_service";
import { clearProfileDetails, getListedUser } from "../users/user_service";

export interface SubjectSnapshot {
  authorId: string;
  text: string;
  mediaIds: string[];
}

interface ReportSubject {
  /** Throws NOT_FOUND unless `reporter` may see the subject. */
  loadSnapshot(database: Database, reporter: Viewer, subjectId: string): Promise<SubjectSnapshot>;
  /** Succeeds if the subject is gone already. */
  removeContent(transaction: Transaction, subjectId: string): Promise<void>;
}

export const REPORT_SUBJECTS: Record<ReportSubjectKind, ReportSubject> = {
  person: {
    async loadSnapshot(database, reporter, userId) {
      const { name, headline, avatarMediaId } = await getListedUser(
        database,
        reporter.userId,
        userId
      );
      return {
        authorId: userId,
        text: `${name}\n${headline}`,
        mediaIds: avatarMediaId ? [avatarMediaId] : []
      };
    },
    removeContent: clearProfileDetails
  },
  post: {
    loadSnapshot: (database, reporter, postId) =>
      getReadablePost(database, reporter, postId, "any"),
    removeContent: removePost
  },
  comment: {
    async loadSnapshot(database, reporter, commentId) {
      return { ...(await getReadableComment(database, reporter, commentId)), mediaIds: [] };
    },
    removeContent: removeComment
  },
  listing: {
    async loadSnapshot(database, reporter, listingId) {
      const listing = await getVisibleListingRecord(database, reporter.userId, listingId);
      return {
        authorId: listing.publisherUserId,
        text: `${listing.title}\n${listing.description}`,
        mediaIds: listing.photoIds
      };
    },
    removeContent: removeListing
  },
  sourcingRequest: {
    async loadSnapshot(database, reporter, requestId) {
      const { request } = await getVisibleRequest(database, reporter, requestId);
      const { title, details, area, lines } = request;
      return {
        authorId: request.authorUserId,
        text: [title, details, area, ...lines.map(line => line.description)].join("\n"),
        mediaIds: []
      };
    },
    removeContent: removeRequest
  }
};
