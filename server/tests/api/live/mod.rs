mod expiry;
mod follow_link;
mod lifecycle;
mod list;
mod publish;
mod rider_status;
mod snapshot;
mod visibility;
