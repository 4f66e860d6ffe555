import "expo-router/entry";
import { launcher } from "@/lib/hooks/use-launch";

// Ahead of the first render, so that the storage opens while the router is being set up.
launcher.start();
