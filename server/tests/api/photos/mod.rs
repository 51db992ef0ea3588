mod chunks;
mod cleanup;
mod metadata;
