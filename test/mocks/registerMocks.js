// Replaces each native library with its mock for the current platform.
