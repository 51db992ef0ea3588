//! Sign-up, login, bearer tokens and passwords.

mod extractor;
mod handlers;
pub mod password;
pub mod password_reset;
pub mod token;

pub use extractor::{AuthenticatedUser, SignedClaims};
pub use handlers::{AuthResponse, build_router, start_login};
