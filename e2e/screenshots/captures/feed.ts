export const captures = [{ name: "feed", route: "Feed", login: "Owner", path: "/feed" }];
