export const captures = [
  { name: "profile", route: "Profile", login: "Owner", path: "/profile" },
  { name: "profile-edit", route: "EditProfile", login: "Owner", path: "/profile/edit" }
];
