fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not notice new files in it otherwise.
    println!("cargo:rerun-if-changed=migrations");
}
