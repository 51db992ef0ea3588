mod deletion;
mod editing;
mod reading;
mod upload;
