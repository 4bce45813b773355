import "./dev/preview";
